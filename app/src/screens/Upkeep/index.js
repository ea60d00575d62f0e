import { ADMINS } from '../../../../domain/roles';
import { PersonalDataButton } from './PersonalDataButton';

export default {
  screens: { PersonalData: { path: 'leads/:id/personal-data', roles: ADMINS } },
  load: () => import('./screens'),
  leadActions: [PersonalDataButton],
};
