export type Unsubscribe = () => void;
export type Listener<Event> = (event: Event) => void;
export type Subscribe<Event> = (listener: Listener<Event>) => Unsubscribe;
