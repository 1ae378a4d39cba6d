export interface MisbahaPorts {}
