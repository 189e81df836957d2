import { useState, type ReactElement } from 'react';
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

interface PinPromptProps {
  /** Called after the correct PIN. The engine disarms by itself. */
  onAccept?(): void;
}

/** Asks for the stored PIN, and submits it at the last digit. */
export function PinPrompt({ onAccept }: PinPromptProps): ReactElement {
  const { t } = useTranslation();
  const { engine } = useServices();
  const { isShort } = useWindowClass();
  const armState = useRecord('armState');
  const { failCount, lockout } = useRecord('pinAttempts');
  const pinLength = useRecord('pin').credential?.pinLength ?? 0;
  const lockoutSeconds = useRemainingSeconds(lockout?.deadlineMs ?? 0);
  const isFingerprintAvailable = useIsFingerprintAvailable();
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  const isLockedOut = lockoutSeconds > 0;
  const failureText = t('pin.wrongCount', { count: failCount });
  const acceptsFingerprint =
    isFingerprintAvailable && canStopByFingerprint(armState);
  const fingerprintKey: PinKeyProps = {
    icon: 'fingerprint',
    label: t('pin.useFingerprint'),
    onPress: engine.promptFingerprint,
  };
  useAnnouncement(
    rejectionCount > 0 && failCount > 0 ? failureText : undefined,
  );
  // Also tells TalkBack users that a lockout has ended.
  useAnnouncement(isLockedOut ? undefined : t('states.Grace'));

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    if (pin.length < pinLength) {
      setDigits(pin);
      return;
    }
    setDigits('');
    if (engine.submitPin(pin) === 'accepted') {
      onAccept?.();
    } else {
      setRejectionCount(rejectionCount + 1);
    }
  }

  return (
    <View style={isShort ? styles.shortPrompt : styles.prompt}>
      <View style={!isShort && styles.status}>
        {isLockedOut ? (
          <LockoutTimer remainingSeconds={lockoutSeconds} />
        ) : (
          <PinDots
            dotCount={pinLength}
            filledCount={digits.length}
            rejectionCount={rejectionCount}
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
      <PinKeypad
        isDisabled={isLockedOut}
        extraKey={acceptsFingerprint ? fingerprintKey : undefined}
        onDigitPress={appendDigit}
        onDeletePress={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md, paddingBottom: spacing.sm },
  shortPrompt: { gap: spacing.sm },
  status: { minHeight: 52, justifyContent: 'center', gap: spacing.xs },
});
