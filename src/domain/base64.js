// Through the engine's own atob and btoa, which no JavaScript version comes near.
import {strFromU8, strToU8} from 'fflate';

export const toBase64 = bytes => btoa(strFromU8(bytes, true));

export const fromBase64 = base64 => strToU8(atob(base64), true);
