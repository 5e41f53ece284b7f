/** The newest sessions, and the link to all of them. */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import ListCard from '../../design-system/components/ListCard';
import SectionHeader from '../../design-system/components/SectionHeader';
import { sessionPropType } from './propTypes';
import SessionRow from './SessionRow';

function RecentSessions({ sessions }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('sessions.title')}
        actionLabel={t('sessions.seeAll')}
        onAction={() => navigation.navigate('SessionHistory')}
      />
      <ListCard>
        {sessions.map(session => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListCard>
    </>
  );
}

RecentSessions.propTypes = {
  sessions: PropTypes.arrayOf(sessionPropType).isRequired,
};

export default RecentSessions;
