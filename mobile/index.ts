import { realServices } from './src/real-services';
import { startApp } from './src/start';

startApp(realServices);
