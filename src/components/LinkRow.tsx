import { size } from 'src/theme';
import { Glyph } from './Glyph';
import { Row, type RowProps } from './Row';
import { Tappable } from './Tappable';

interface Props extends RowProps {
  /** Spoken in place of the title. */
  label?: string;
  onPress(): void;
}

export function LinkRow({ label, onPress, ...row }: Props) {
  return (
    <Tappable
      label={label ?? row.title}
      accessibilityHint={row.detail}
      onPress={onPress}
    >
      <Row
        trailing={
          <Glyph name="chevron-right" size={size.smallIcon} ink="mutedText" />
        }
        {...row}
      />
    </Tappable>
  );
}
