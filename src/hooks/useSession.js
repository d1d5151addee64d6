import {useSelector} from 'react-redux';

/** `{phase, error, settings, isPro, today, detected}` */
export const useSession = () => useSelector(state => state.session);
