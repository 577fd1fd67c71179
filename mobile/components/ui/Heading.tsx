import { space } from '@/lib/theme/tokens';

import { Label } from './Label';
import { Column } from './Stacks';

interface HeadingProps {
  kicker: string;
  title: string;
  lead?: string;
  centered?: boolean;
}

/** A longer title, such as many a place's name, is set smaller. */
const LONG_TITLE_CHARS = 44;

export function Heading({ kicker, title, lead, centered }: HeadingProps) {
  const variant = title.length > LONG_TITLE_CHARS ? 'heading' : 'title';
  return (
    <Column gap="xs" centered={centered}>
      <Label variant="kicker" centered={centered}>
        {kicker}
      </Label>
      <Label variant={variant} role="heading" centered={centered}>
        {title}
      </Label>
      {lead && (
        <Label color="secondaryText" centered={centered} style={{ marginTop: space.xs }}>
          {lead}
        </Label>
      )}
    </Column>
  );
}
