import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/RecordListScreen';
import { useOpen } from '../../navigation/AreasContext';
import { usePackages } from '../../redux/endpoints/calls';
import { useProfile } from '../../redux/session';
import { useFormat } from '../../utils/useFormat';
import { PackageCard, packageColumns } from './PackageCard';
import { PackageSheet, SecretSheet } from './PackageSheets';

function AddPackage({ onClose }) {
  const open = useOpen();
  const [added, setAdded] = useState(null);
  if (!added) return <PackageSheet onSaved={setAdded} onClose={onClose} />;

  function showPackage() {
    onClose();
    open('Package', { id: added.id });
  }
  return <SecretSheet secret={added.secret} onClose={showPackage} />;
}

export function PackagesScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  const format = useFormat();
  const { role } = useProfile();
  return (
    <RecordListScreen
      title={t('screens.Packages')}
      subtitle={t('packages.subtitle')}
      query={usePackages()}
      canAdd={role === 'admin'}
      empty={{ icon: 'call-outline', title: t('packages.none'), hint: t(`packages.noneHint.${role}`) }}
      editor={(_new, close) => <AddPackage onClose={close} />}
      pressOf={({ id }) =>
        () =>
          open('Package', { id })
        }
      row={(bought, onPress) => <PackageCard bought={bought} onPress={onPress} />}
      columns={packageColumns({ t, format })}
    />
  );
}
