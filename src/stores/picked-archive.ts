import { create } from 'zustand';

/** The file that the import or restore screen opens. It is not a route parameter, which a link could set. */
export const usePickedArchiveStore = create<{ uri: string | null }>(() => ({ uri: null }));
