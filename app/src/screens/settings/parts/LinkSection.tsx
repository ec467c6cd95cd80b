import { CommonActions } from '@react-navigation/native';
import { can } from '@tillnote/core/roles';
import { RowsCard } from '../../../components/common/Card';
import { MenuRow } from '../../../components/common/MenuRow';
import { Text } from '../../../components/common/Text';
import { Section } from '../../../components/layout/Section';
import { useLedger } from '../../../context/ledgers';
import { useNavigator } from '../../../navigation/routes';
import type { SettingsLink } from '../settingsLinks';

export function LinkSection({ title, links }: { title: string; links: SettingsLink[] }) {
  const navigation = useNavigator();
  const ledger = useLedger();
  const allowed = links.filter(({ needs }) => !needs || can(ledger.role, needs));
  return (
    <Section title={title}>
      <RowsCard>
        {allowed.map(({ title, icon, route, valueIn }) => (
          <MenuRow
            key={route}
            title={title}
            icon={icon}
            onPress={() => navigation.dispatch(CommonActions.navigate(route))}
          >
            {valueIn && (
              <Text size={14} tone="muted">
                {valueIn(ledger)}
              </Text>
            )}
          </MenuRow>
        ))}
      </RowsCard>
    </Section>
  );
}
