import {useIsLate} from '~hooks/useIsLate';
import Awaiting from './Awaiting';
import Page from './Page';

/** Stands in for a whole screen. It stays unbuilt during the usual short wait. */
const AwaitingPage = ({read, ...page}) =>
  (useIsLate() || read.error) && (
    <Page {...page} fixed>
      <Awaiting read={read} />
    </Page>
  );

export default AwaitingPage;
