import type { ReactElement, ReactNode } from 'react';
import { PreviewIcon } from '../PreviewIcon';

interface ControlCardProps {
  title: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function ControlCard({
  title,
  isInitiallyOpen,
  children,
}: ControlCardProps): ReactElement {
  return (
    <details className="control-card" open={isInitiallyOpen}>
      <summary>
        {title}
        <PreviewIcon name="chevron-down" />
      </summary>
      <div className="control-list">{children}</div>
    </details>
  );
}
