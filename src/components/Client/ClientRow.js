import {ListRow, Tile} from '~components/Common';
import {initialsOf, onOneLine} from '~domain/text';

/** A client by name, over the best detail that they have, or else `noDetails`. */
const ClientRow = ({client, noDetails, ...row}) => (
  <ListRow
    leading={
      <Tile round icon="account-outline" letters={initialsOf(client.name)} />
    }
    title={client.name}
    subtitle={
      onOneLine(client.address) || client.phone || client.email || noDetails
    }
    {...row}
  />
);

export default ClientRow;
