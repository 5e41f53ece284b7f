/** A session's note; a tap opens its editor. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import PressableScale from '../../design-system/components/PressableScale';
import { spacing } from '../../design-system/spacing';
import useNoteEditor from '../../hooks/useNoteEditor';
import NoteSheet from './NoteSheet';
import { sessionPropType } from './propTypes';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.dense },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.dense },
  note: { flex: 1 },
});

function NoteCard({ session }) {
  const { t } = useTranslation('session');
  const editor = useNoteEditor(session);
  const { note } = session;
  return (
    <View>
      <PressableScale
        testID="session-note"
        aria-label={note ? t('note.edit', { note }) : t('note.add')}
        onPress={editor.openEditor}
      >
        <Card padding="dense" style={styles.card}>
          <View style={styles.texts}>
            <AppText variant="label" color="textSecondary">
              {t('note.title')}
            </AppText>
            <AppText
              color={note ? 'textPrimary' : 'textSecondary'}
              numberOfLines={4}
              style={styles.note}
            >
              {note || t('note.add')}
            </AppText>
          </View>
          <Icon name="create-outline" color="primaryText" />
        </Card>
      </PressableScale>
      <NoteSheet editor={editor} />
    </View>
  );
}

NoteCard.propTypes = {
  session: sessionPropType.isRequired,
};

export default NoteCard;
