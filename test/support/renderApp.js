import {renderAsync} from '@testing-library/react-native';
import App from '../../src/App';
import {sees} from './screens';

/** Opens the real app on the data of a business from business.js. */
export const renderApp = async (business, extras) => {
  await business.app.database.close();
  await renderAsync(<App device={{...business.device, ...extras}} />);
  await sees('Finch Electrical');
};
