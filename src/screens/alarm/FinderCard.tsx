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
  /** `compact` is for a screen with another main action; `flat` has no outline. */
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
}: FinderCardProps): ReactElement {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useWindowClass();
  const isCompact = isShort || variant === 'compact';
  const hasPhone = phone !== '';
  const request = (
    <AppText color="textSecondary" isCentered>
      {t(hasPhone ? 'finder.pleaseCall' : 'finder.noContact')}
    </AppText>
  );
  if (!hasPhone && name === '' && message === '') {
    return request;
  }
  return (
    <Card
      style={[
        isShort ? styles.shortCard : styles.card,
        variant === 'flat' && styles.flat,
      ]}
    >
      <View accessible>
        {error === undefined ? (
          request
        ) : (
          <AppText role="alert" variant="label" color="warningText" isCentered>
            {error}
          </AppText>
        )}
        {name !== '' && (
          <AppText variant={isCompact ? 'label' : 'heading'} isCentered>
            {name}
          </AppText>
        )}
        {hasPhone && (
          <AppText
            variant={isCompact || isNarrow ? 'title' : 'headline'}
            fontLanguage="en"
            isLeftToRight
            isCentered
          >
            {formatPhoneNumber(phone)}
          </AppText>
        )}
      </View>
      {hasPhone && (
        <View aria-hidden={!onCallPress} style={!onCallPress && styles.inert}>
          <Button
            variant={variant === 'compact' ? 'secondary' : 'primary'}
            isCompact={isCompact}
            icon="phone"
            label={t('alarm.callOwner')}
            onPress={() => onCallPress?.()}
          />
        </View>
      )}
      {/* Last, so that a long message never pushes the button out of view. */}
      {message !== '' && (
        <AppText variant={isShort ? 'caption' : 'body'} isCentered>
          {message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  shortCard: { gap: spacing.xs },
  flat: { borderWidth: 0, padding: 0 },
  inert: { pointerEvents: 'none' },
});
