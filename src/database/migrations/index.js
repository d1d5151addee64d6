import firstSchema from './001-firstSchema';

/** SQL scripts. A database at version N has had the first N of them. */
export default [firstSchema];
