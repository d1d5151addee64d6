import {memo} from 'react';
import {AwaitingPage} from '~components/Common';
import {useRead} from '~hooks/useRead';

/** Reads a document and renders `screen` with it, or says why it cannot. */
const WithDocument = ({id, screen: Screen, ...page}) => {
  const read = useRead('document', id);
  return read.data && !read.error ? (
    <Screen document={read.data} />
  ) : (
    <AwaitingPage {...page} read={read} />
  );
};

export default memo(WithDocument);
