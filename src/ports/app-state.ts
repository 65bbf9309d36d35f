export type AppPresence = 'active' | 'inactive' | 'background';

export interface AppStatePort {
  current(): AppPresence;
  subscribe(listener: (presence: AppPresence) => void): () => void;
}
