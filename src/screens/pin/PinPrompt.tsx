import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canStopByFingerprint } from '../../alarm/stateMachine/statePredicates';
import { AppText } from '../../components/AppText';
import { PinDots } from '../../components/PinDots';
import type { PinKeyProps } from '../../components/PinKey';
import { PinKeypad } from '../../components/PinKeypad';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsFingerprintAvailable } from '../../hooks/useIsFingerprintAvailable';
import { useRecord } from '../../hooks/useRecord';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';
import { LockoutTimer } from './LockoutTimer';
import { usePinEntry } from './usePinEntry';

interface PinPromptProps {
  /** Asks for the PIN, on a screen whose headline does not. */
  label?: string;
  /** Called after the correct PIN. The engine disarms by itself. */
  onAccept?(): void;
}

/** Asks for the stored PIN, and submits it at the last digit. */
export function PinPrompt({ label, onAccept }: PinPromptProps): ReactElement {
  const { t } = useTranslation();
  const { engine } = useServices();
  const { isShort } = useWindowClass();
  const armState = useRecord('armState');
  const { failCount, lockout } = useRecord('pinAttempts');
  const pinLength = useRecord('pin').credential?.pinLength ?? 0;
  const lockoutSeconds = useRemainingSeconds(lockout?.deadlineMs ?? 0);
  const isFingerprintAvailable = useIsFingerprintAvailable();
  const entry = usePinEntry(pinLength, pin => {
    const isAccepted = engine.submitPin(pin) === 'accepted';
    if (isAccepted) {
      onAccept?.();
    }
    return isAccepted;
  });

  const isLockedOut = lockoutSeconds > 0;
  const failureText = t('pin.wrongCount', { count: failCount });
  const acceptsFingerprint =
    isFingerprintAvailable && canStopByFingerprint(armState);
  const fingerprintKey: PinKeyProps = {
    icon: 'fingerprint',
    label: t('pin.useFingerprint'),
    caption: t('pin.fingerprintKey'),
    onPress: engine.promptFingerprint,
  };
  useAnnouncement(
    entry.rejectionCount > 0 && failCount > 0 ? failureText : undefined,
  );
  // Also tells TalkBack users that a lockout has ended.
  useAnnouncement(isLockedOut ? undefined : t('pin.enterTitle'));

  return (
    <View style={isShort ? styles.shortPrompt : styles.prompt}>
      <View style={!isShort && styles.status}>
        {isLockedOut && <LockoutTimer remainingSeconds={lockoutSeconds} />}
        {!isLockedOut && label !== undefined && (
          <AppText variant={isShort ? 'label' : 'heading'} isCentered>
            {label}
          </AppText>
        )}
        <View style={isShort ? styles.shortProgress : styles.status}>
          {!isLockedOut && (
            <PinDots
              dotCount={pinLength}
              filledCount={entry.digitCount}
              rejectionCount={entry.rejectionCount}
            />
          )}
          {failCount > 0 && (
            <AppText
              variant={isShort ? 'caption' : 'body'}
              color="dangerText"
              isCentered
            >
              {failureText}
            </AppText>
          )}
        </View>
      </View>
      <PinKeypad
        isDisabled={isLockedOut}
        extraKey={acceptsFingerprint ? fingerprintKey : undefined}
        onDigitPress={entry.appendDigit}
        onDeletePress={entry.deleteDigit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.lg, paddingBottom: spacing.sm },
  // Takes back half of the footer's padding for the content above.
  shortPrompt: { gap: spacing.xs, marginBottom: -spacing.sm },
  status: { gap: spacing.sm },
  shortProgress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
