import { formatSignedMoney, type MoneyStyle } from '@tillnote/core/money/format';
import { signedAmount } from '@tillnote/core/records';
import { memo } from 'react';
import { IconTile } from '../../components/common/Icon';
import { Tap } from '../../components/common/Tap';
import { Text } from '../../components/common/Text';
import { Row, Stack } from '../../components/layout/Stack';
import type { Category, Entry } from '../../storage/schema';
import { useFontScale } from '../../theme/lettering';
import { space } from '../../theme/look';
import { stylesFor } from '../../theme/useLook';
import { categoryIcon } from './categoryIcon';
import { PAYMENT_LABELS, SOURCE_LABELS } from './entryLabels';

interface Props {
  entry: Entry;
  category: Category;
  money: MoneyStyle;
  author?: string | null;
  onPress?(entry: Entry): unknown;
}

/** Memoised for long lists: give it a stable `onPress`. */
export const EntryRow = memo(function EntryRow({ entry, category, money, author, onPress }: Props) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const isIncome = entry.type === 'income';
  const facts = [
    entry.note && category.name,
    SOURCE_LABELS[entry.source].label,
    entry.paymentMethod && PAYMENT_LABELS[entry.paymentMethod].label,
    author,
  ];
  const row = (
    <Row style={styles.row}>
      <IconTile icon={categoryIcon(category)} tone={isIncome ? 'good' : 'accent'} />
      <Row grow wrap style={styles.wording}>
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 90 * fontScale }}>
          <Text variant="strong" numberOfLines={1}>
            {entry.note || category.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Stack gap="none" style={styles.figure}>
          <Text
            variant="strong"
            tone={isIncome ? 'good' : 'text'}
            tabular
            maxFontSizeMultiplier={1.6}
          >
            {formatSignedMoney(signedAmount(entry), money)}
          </Text>
          {entry.syncState === 'pending' && (
            <Text variant="tag" tone="warn">
              Waiting
            </Text>
          )}
          {entry.syncState === 'error' && (
            <Text variant="tag" tone="bad">
              Refused
            </Text>
          )}
        </Stack>
      </Row>
    </Row>
  );
  return onPress ? (
    <Tap testID="entry" onPress={() => onPress(entry)}>
      {row}
    </Tap>
  ) : (
    row
  );
});

const useStyles = stylesFor(() => ({
  row: { paddingHorizontal: 14, paddingVertical: space.md },
  wording: { columnGap: space.md, rowGap: 0 },
  figure: { alignItems: 'flex-end', maxWidth: '100%' },
}));
