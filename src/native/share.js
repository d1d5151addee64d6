import {Platform} from 'react-native';
import Share from 'react-native-share';
import {fileUrl} from './files';

/** Shares a file or a message, never both: WhatsApp on iOS would drop the file. */
export const share = async ({path, mimeType, subject, message}) => {
  const content = path ? {url: fileUrl(path), type: mimeType} : {message};
  const {success} = await Share.open({
    ...content,
    subject,
    failOnCancel: false,
  });
  // Android reports real shares as dismissed, and success once an app is chosen.
  if (Platform.OS === 'android') {
    return 'unknown';
  }
  return success ? 'shared' : 'cancelled';
};
