import guards from './guards';
import tables from './tables';
import upkeep from './upkeep';

export default tables + guards + upkeep;
