import en from './en.json'

export const english = en
