import type { Routes } from '../context'

export const planRoutes: Routes = async () => {}
