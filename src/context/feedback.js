import {createContext, useContext} from 'react';

/** `{ask, confirm, toast}`, from FeedbackProvider. */
export const FeedbackContext = createContext(null);

export const useFeedback = () => useContext(FeedbackContext);
