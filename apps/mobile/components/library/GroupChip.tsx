import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { PickerSheet } from '@/components/PickerSheet';
import { size } from '@/constants/theme';
import { useGroups } from '@/hooks/useLibraryPlaces';
import { AddRow } from './AddRow';
import { GroupChoice } from './GroupChoice';
import { LibraryGate } from './LibraryGate';

interface GroupChipProps {
  groupId: string | undefined;
  onChange: (groupId: string | undefined) => void;
}

/** Leads the chips over the map: it opens the group picker, and while a group shows, a second chip leaves it. */
export function GroupChip({ groupId, onChange }: GroupChipProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useGroups();
  const [picking, setPicking] = useState(false);
  const shown = groups.find(({ id }) => id === groupId);
  const closeAnd = (action: () => void) => (): void => {
    setPicking(false);
    action();
  };
  return (
    <>
      <Chip
        onMap
        role="button"
        selected={shown !== undefined}
        label={shown?.name ?? t('library.group.label')}
        aria-label={shown ? t('library.group.showing', { name: shown.name }) : t('library.group.show')}
        icon={shown ? 'folder' : 'folder-outline'}
        iconTint={shown?.color}
        trailingIcon="chevron-down"
        onPress={() => setPicking(true)}
        style={styles.chip}
      />
      {groupId !== undefined && (
        <Chip onMap icon="close" label={t('library.group.leave')} onPress={() => onChange(undefined)} />
      )}
      {picking && (
        <PickerSheet title={t('library.group.show')} onClose={() => setPicking(false)}>
          <LibraryGate brief>
            {groups.map((group) => (
              <GroupChoice
                key={group.id}
                role="radio"
                group={group}
                checked={group === shown}
                onPress={closeAnd(() => onChange(group.id))}
              />
            ))}
            <AddRow
              label={t('library.group.new')}
              onPress={closeAnd(() => navigation.navigate('GroupEdit'))}
            />
          </LibraryGate>
        </PickerSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: size.phoneWidth * 0.4 },
});
