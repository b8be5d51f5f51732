import { type GroupDraft, nextGroupColor, saveGroup } from '@city-guide/core/library';
import { TEXT_LIMITS } from '@city-guide/core/wire';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ColorChoices } from '@/components/library/ColorChoices';
import { FooterButton } from '@/components/library/FooterButton';
import { type Action, MoreButton } from '@/components/library/MoreButton';
import { OrderedPlaces } from '@/components/library/OrderedPlaces';
import { type Edited, RecordGate } from '@/components/library/RecordGate';
import { useGroupActions } from '@/components/library/useGroupActions';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { space } from '@/constants/theme';
import { useDraft } from '@/hooks/useDraft';
import { usePlaces } from '@/hooks/useLibraryPlaces';
import { deleteWithUndo } from '@/stores/libraryActions';
import { useLibrary } from '@/stores/libraryStore';

function GroupForm({ id, record, isStored, members }: Edited<'groups'> & { members?: string }): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  const [blank] = useState(() => ({
    id,
    name: '',
    color: nextGroupColor(library),
    favoriteIds: members?.split(',') ?? [],
  }));
  const { fields, edit, errors, saveThen, saveAndLeave, leaveAfter } = useDraft<GroupDraft>({
    base: record ?? blank,
    unsaved: !isStored,
    limits: { name: TEXT_LIMITS.groupName },
    store: saveGroup,
  });
  const places = usePlaces(fields.favoriteIds);
  const { showOnMap, plan, share, others, sheet } = useGroupActions(fields, places);
  const afterSaving = (action: Action): Action => ({ ...action, onPress: () => saveThen(action.onPress) });
  const remove: Action = {
    label: t('common.delete'),
    icon: 'trash-outline',
    danger: true,
    onPress: () => leaveAfter(deleteWithUndo({ groups: [id] }, record?.name ?? '')),
  };

  return (
    <Screen
      layout="fill"
      title={t(record ? 'library.group.edit' : 'library.group.new')}
      actions={record && <MoreButton name={record.name} actions={[...others.map(afterSaving), remove]} />}
      footer={
        <>
          <FooterButton
            kind={showOnMap ? 'secondary' : 'primary'}
            label={t('common.save')}
            onPress={() => saveAndLeave()}
          />
          {showOnMap && <FooterButton {...afterSaving(showOnMap)} />}
        </>
      }
    >
      <OrderedPlaces
        places={places}
        onChange={(favoriteIds) => edit({ favoriteIds })}
        above={
          <>
            <TextField
              label={t('library.name')}
              placeholder={t('library.group.example')}
              value={fields.name}
              error={errors.name}
              onChangeText={(name) => edit({ name })}
            />
            <ColorChoices value={fields.color} onChange={(color) => edit({ color })} />
            {share && (
              <View style={styles.tools}>
                {plan && <Button small kind="secondary" {...afterSaving(plan)} style={styles.grow} />}
                <Button small kind="secondary" {...afterSaving(share)} style={styles.grow} />
              </View>
            )}
          </>
        }
      />
      {sheet}
    </Screen>
  );
}

/** `members` are the favorites' ids that a new group begins with, joined by commas. */
export function GroupEditScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; members?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordGate kind="groups" id={params?.id} title={t('library.group.label')}>
      {(edited) => <GroupForm {...edited} members={params?.members} />}
    </RecordGate>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
});
