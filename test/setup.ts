import { setUpTests } from 'react-native-reanimated';

import './native-module-mocks';

setUpTests();
