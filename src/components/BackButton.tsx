import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStrings } from '../hooks/useStrings';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings();
  return <IconButton icon="chevron-back" label={strings.common.back} onPress={navigation.goBack} />;
}
