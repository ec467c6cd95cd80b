import { IconTile } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Row, Stack } from '../../../components/layout/Stack';
import { useToday } from '../../../hooks/useToday';
import { useFontScale, useIsCramped } from '../../../theme/lettering';
import { space } from '../../../theme/look';
import { categoryIcon } from '../../shared/categoryIcon';
import type { Destination } from '../destination.model';
import { summarise } from '../editor.view';
import type { EntryForm } from '../form.model';

export function DraftSummary({ form, destination }: { form: EntryForm; destination: Destination }) {
  const { category, title, detail, figure, needsLook } = summarise(form, destination, useToday());
  const fontScale = useFontScale();
  const isCramped = useIsCramped();
  const isIncome = form.type === 'income';
  return (
    <Row>
      {!isCramped && <IconTile icon={categoryIcon(category)} tone={isIncome ? 'good' : 'accent'} />}
      <Row grow wrap gap="none" style={{ columnGap: space.sm }}>
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 90 * fontScale }}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </Stack>
        <Stack gap="none" style={{ alignItems: 'flex-end' }}>
          <Text
            variant="strong"
            tone={isIncome ? 'good' : 'text'}
            tabular
            maxFontSizeMultiplier={1.6}
          >
            {figure}
          </Text>
          {needsLook && (
            <Text variant="tag" tone="warn">
              Check
            </Text>
          )}
        </Stack>
      </Row>
    </Row>
  );
}
