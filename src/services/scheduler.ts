export type Scheduler = object
