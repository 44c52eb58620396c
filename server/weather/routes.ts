import type { Routes } from '../context'

export const weatherRoutes: Routes = async () => {}
