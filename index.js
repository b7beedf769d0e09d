import { AppRegistry } from 'react-native';
import { createApp } from 'src/App';
import { androidServices } from 'src/device';

const { LockRoot, MainRoot } = createApp(androidServices);

AppRegistry.registerComponent('VerandaLock', () => LockRoot);
AppRegistry.registerComponent('VerandaMain', () => MainRoot);
