import {registerRootComponent} from 'expo';
import App from './src/App';
import device from './src/native';

registerRootComponent(() => <App device={device} />);
