export { RankingScreen as default } from '@/stats/ranking-screen';
