import type { Routes } from '../context'

export const batchRoutes: Routes = async () => {}
