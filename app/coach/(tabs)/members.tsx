import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';

import { MemberRow } from '@/components/roster/MemberRow';
import { RemoteCardList } from '@/components/shell/RemoteCardList';
import { Segmented } from '@/components/ui/controls/Segmented';
import { EmptyState } from '@/components/ui/feedback/States';
import { SearchField } from '@/components/ui/fields/SearchField';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { ROSTER_SORTS, type RosterSort } from '@/domain/roster/sorting';
import { useRoster } from '@/hooks/coach/useRoster';
import { useDebouncedValue } from '@/hooks/device/useDebouncedValue';
import { t } from '@/locales';

const SEARCH_DEBOUNCE_MS = 250;

export default function MembersScreen() {
  const [fieldText, setFieldText] = useState('');
  const searchText = useDebouncedValue(fieldText.trim(), SEARCH_DEBOUNCE_MS);
  const [sort, setSort] = useState<RosterSort>('name');
  const members = useRoster(searchText, sort);

  return (
    <Screen isScrollable={false} header={<LargeHeader title={t('coach.members')} />}>
      <View className="gap-2 px-4 pb-2">
        <SearchField label={t('roster.search')} value={fieldText} onChange={setFieldText} />
        <Segmented
          label={t('roster.sortLabel')}
          options={ROSTER_SORTS}
          value={sort}
          getLabel={(option) => t(`roster.sorts.${option}`)}
          onChange={setSort}
        />
      </View>
      <RemoteCardList
        // Resets the scroll position.
        key={`${sort} ${searchText}`}
        remote={members}
        renderRow={(member) => <MemberRow member={member} />}
        emptyState={
          searchText ? (
            <EmptyState icon={SearchX} title={t('roster.noMatches')} message={t('roster.noMatchesMessage')} />
          ) : (
            <EmptyState icon={Users} title={t('coach.noMembers')} message={t('coach.noMembersMessage')} />
          )
        }
      />
    </Screen>
  );
}
