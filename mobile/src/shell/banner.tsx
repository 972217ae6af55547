import { formatCount } from '@godwit/core/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Button } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { type Tone, TONES } from '@/components/tag';
import { Text } from '@/components/text';
import { DISK_FAILED } from '@/data/open-data';
import { useIsOffline, useSyncState } from '@/data/syncing';
import { useColours } from '@/theme/theme';

type News = { icon: IconName; tone: Tone; message: string; action?: { label: string; onPress: () => void } };

const useUpdate = create<{ install?: () => void }>(() => ({}));

export function offerUpdate(install: () => void): void {
  useUpdate.setState({ install });
}

function useNews(): News | undefined {
  const diskFailed = useSyncState(({ trouble }) => trouble === 'disk');
  const offline = useIsOffline();
  const refused = useSyncState(({ queue }) => queue.filter(({ refusal }) => refusal).length);
  const { install } = useUpdate();

  if (diskFailed) return { icon: 'hard-drive', tone: 'red', message: DISK_FAILED.message };
  if (offline) return { icon: 'cloud-off', tone: 'amber', message: 'Offline — changes will sync' };
  if (refused > 0) {
    const action = { label: 'Review', onPress: () => router.navigate('/unsynced') };
    return { icon: 'alert-circle', tone: 'red', message: `${formatCount(refused, 'change')} couldn’t sync`, action };
  }
  return (
    install && {
      icon: 'download',
      tone: 'primary',
      message: 'A new version is ready',
      action: { label: 'Update', onPress: install },
    }
  );
}

/** Puts the most pressing news above its children. The banner takes the status bar's room, so they don't leave it again. */
export function WithBanner({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const news = useNews();
  const { fill, ink } = TONES[news?.tone ?? 'quiet'];
  return (
    <Column grow role="main">
      <View role="status" aria-live="polite" style={news && { paddingTop: insets.top, backgroundColor: colours[fill] }}>
        {news && (
          <Row gap={8} style={styles.banner}>
            <Icon name={news.icon} size={14} colour={ink} />
            <Text size="detail" weight={600} colour={ink} style={styles.message}>
              {news.message}
            </Text>
            {news.action && <Button kind="text" compact {...news.action} />}
          </Row>
        )}
      </View>
      <SafeAreaInsetsContext value={news ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: 16 },
  message: { flexShrink: 1, paddingVertical: 6 },
});
