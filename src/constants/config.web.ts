/** The server that sent the page is the API. */
export const API_URL: string = ''
