import { createHash, randomBytes } from 'node:crypto'

// A token is 96 random bits and a hash that ties them to one user's batch. So nobody can claim a
// token read from another's jar, even while a restored server has no memory of it.

const RANDOM_LENGTH = 16
const SEAL_LENGTH = 12

export const TOKEN_PATTERN = /^[\w-]{28}$/

function sealed(random: string, userId: string, batchId: string): string {
  const hash = createHash('sha256').update(`${userId}/${batchId}/${random}`).digest('base64url')
  return random + hash.slice(0, SEAL_LENGTH)
}

export function newToken(userId: string, batchId: string): string {
  return sealed(randomBytes(12).toString('base64url'), userId, batchId)
}

export function isTokenOf(token: string, userId: string, batchId: string): boolean {
  return (
    TOKEN_PATTERN.test(token) && token === sealed(token.slice(0, RANDOM_LENGTH), userId, batchId)
  )
}
