import { ADMINS } from '../../../../domain/roles';
import { PersonalDataButton } from './PersonalDataButton';

export default {
  screens: { PersonalData: { path: 'leads/:id/personal-data', roles: ADMINS } },
  load: () => import('./screens'),
  otherLeadActions: [PersonalDataButton],
  timeline: {
    'lead.data_exported': (_event, { t }) => ({ icon: 'download', tone: 'grey', title: t('personalData.exported') }),
    'lead.erased': (_event, { t }) => ({ icon: 'trash', tone: 'red', title: t('personalData.erased') }),
  },
};
