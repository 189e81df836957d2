import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { formatPhoneNumber } from '../../contact/finderContact';
import type { OwnerContact } from '../../store/schemas/ownerContact';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';

export interface FinderCardProps extends OwnerContact {
  /** `compact` is for a phone that is only armed and has no call button; `flat` has no outline. */
  variant?: 'outlined' | 'compact' | 'flat';
  /** Replaces the first line, so that the number and the button stay in view. */
  error?: string;
  /** Without it the button is inert, as in a preview. */
  onCallPress?(): void;
}

/** Shows the owner's name, number and message to a finder. */
export function FinderCard({
  name,
  phone,
  message,
  variant = 'outlined',
  error,
  onCallPress,
}: FinderCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useWindowClass();
  const isCompact = variant === 'compact';
  const hasSmallText = isShort || isCompact;
  const textVariant = hasSmallText ? 'caption' : 'body';
  const hasPhone = phone !== '';

  function getRequest(): string | undefined {
    if (hasPhone) {
      return name === ''
        ? t('finder.pleaseCall')
        : t('finder.pleaseCallName', { name });
    }
    return name === '' ? undefined : t('finder.belongsTo', { name });
  }

  const request = getRequest();
  if (request === undefined && message === '') {
    return isCompact ? null : (
      <AppText color="textSecondary" isCentered>
        {t('finder.handIn')}
      </AppText>
    );
  }
  return (
    <Card
      style={[
        isShort && !isCompact ? styles.shortCard : styles.card,
        variant === 'flat' && styles.flat,
      ]}
    >
      {request !== undefined && (
        <View accessible>
          <AppText
            role={error ? 'alert' : undefined}
            variant={textVariant}
            color={error ? 'warningText' : 'textSecondary'}
            isCentered
          >
            {error ?? request}
          </AppText>
          {hasPhone && (
            <AppText
              variant={hasSmallText || isNarrow ? 'title' : 'headline'}
              fontLanguage="en"
              isLeftToRight
              isCentered
            >
              {formatPhoneNumber(phone)}
            </AppText>
          )}
        </View>
      )}
      {hasPhone && !isCompact && (
        <View aria-hidden={!onCallPress} style={!onCallPress && styles.inert}>
          <Button
            isCompact={isShort}
            icon="phone"
            label={t('alarm.callOwner')}
            onPress={() => onCallPress?.()}
          />
        </View>
      )}
      {/* Last, so that a long message never pushes the button out of view. */}
      {message !== '' && (
        <AppText variant={textVariant} isCentered>
          {message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  shortCard: { gap: spacing.xs },
  flat: { borderWidth: 0, padding: 0 },
  inert: { pointerEvents: 'none' },
});
