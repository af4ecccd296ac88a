import { useSession } from '../../stores/session';

/** Who is signed in, with their company. Only a public page can get null. */
export const useMe = () => useSession((session) => session.me);
