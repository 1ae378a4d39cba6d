export interface QiblaPorts {}
