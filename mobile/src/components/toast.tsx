import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { messageOf } from '@/api/errors';
import { themedStyles } from '@/theme/theme';
import { CORNERS, TOUCH_SIZE, WIDTHS } from '@/theme/tokens';

import { Appear } from './appear';
import { Text } from './text';
import { Touchable } from './touchable';

const READING_MS = 4000;
const DECIDING_MS = 10_000;

type Toast = { message: string; action?: { label: string; onPress: () => unknown } };

const useToast = create<{ toast?: Toast }>(() => ({}));

const hideToast = (): void => useToast.setState({ toast: undefined });

/** A passing message at the foot of the screen, with an optional action such as Undo. */
export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { message, action } });
  // iOS has no live regions.
  if (process.env.EXPO_OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Runs work that has no form to show a failure in, and shows it in a toast. */
export async function attempt(work: () => unknown): Promise<void> {
  try {
    await work();
  } catch (error) {
    showToast(messageOf(error));
  }
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  const action = toast?.action;

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" aria-live="polite" style={[styles.place, { bottom: bottom + 112 }]}>
      {toast && (
        <Appear style={[styles.toast, !action && styles.passive]}>
          <Text size="label" weight={500} colour="page" style={styles.message}>
            {toast.message}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                void attempt(action.onPress);
              }}
            >
              <Text size="label" weight={700} colour="primaryTint">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Appear>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: WIDTHS.form,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNERS.dialog,
    backgroundColor: colours.text,
    boxShadow: colours.floatShadow,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 14 },
  action: { minHeight: TOUCH_SIZE, paddingLeft: 8, paddingRight: 16, justifyContent: 'center' },
}));
