import type { ReactElement } from 'react';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import type { IconName } from '../../components/Icon';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { useAnnouncement } from '../../components/useAnnouncement';

interface SetupSummaryProps {
  isComplete: boolean;
  /** The badge until `isComplete`. */
  icon: IconName;
  title: string;
  message: string;
}

/** Opens the checklist and its guides. The ellipses close when nothing is left to do. */
export function SetupSummary({
  isComplete,
  icon,
  title,
  message,
}: SetupSummaryProps): ReactElement {
  useAnnouncement(`${title}\n${message}`);
  return (
    <Hero>
      <PhoneIllustration
        icon={isComplete ? 'shield-halved' : icon}
        tone={isComplete ? 'accent' : 'warning'}
        isProtecting={isComplete}
      />
      <Headline title={title} subtitle={message} />
    </Hero>
  );
}
