import type { Routes } from '../context'

export const photoRoutes: Routes = async () => {}
