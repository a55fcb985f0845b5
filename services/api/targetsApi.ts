import { createHttpClient, sendRequest, type HttpConnection } from './httpClient';
import type { operations } from './schema';
import type { Activity, Customer, Opportunity, Page, Schemas } from './types';

type Query<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

export type Figures = Schemas['Figures'];
export type TargetProgress = Schemas['TargetProgress'];
export type Dashboard = Schemas['DashboardRead'];
export type DashboardParams = Query<'getDashboard'>;
export type DashboardListParams = Query<'listAtRiskCustomers'>;
export type DashboardOpportunityParams = Query<'listDashboardOpportunities'>;

export interface TargetsApi {
  getTargetProgress(id: string): Promise<TargetProgress>;
  replaceTargetChildren(id: string, body: Schemas['SplitUpdate']): Promise<Schemas['SplitRead']>;
  copyTarget(id: string, periodStart: string): Promise<Schemas['SplitRead']>;
  getDashboard(params: DashboardParams): Promise<Dashboard>;
  listDashboardOpportunities(params: DashboardOpportunityParams): Promise<Page<Opportunity>>;
  listUncommentedVisits(params: DashboardListParams): Promise<Page<Activity>>;
  listAtRiskCustomers(params: DashboardListParams): Promise<Page<Customer>>;
}

export function createTargetsApi(connection: HttpConnection): TargetsApi {
  const client = createHttpClient(connection);
  return {
    getTargetProgress: (id) =>
      sendRequest(connection, (signal) =>
        client.GET('/targets/{id}/progress', { params: { path: { id } }, signal }),
      ),
    replaceTargetChildren: (id, body) =>
      sendRequest(connection, (signal) =>
        client.PUT('/targets/{id}/children', { params: { path: { id } }, body, signal }),
      ),
    copyTarget: (id, periodStart) =>
      sendRequest(connection, (signal) =>
        client.POST('/targets/{id}/copy', { params: { path: { id } }, body: { periodStart }, signal }),
      ),
    getDashboard: (query) =>
      sendRequest(connection, (signal) => client.GET('/dashboard', { params: { query }, signal })),
    listDashboardOpportunities: (query) =>
      sendRequest(connection, (signal) =>
        client.GET('/dashboard/opportunities', { params: { query }, signal }),
      ),
    listUncommentedVisits: (query) =>
      sendRequest(connection, (signal) =>
        client.GET('/dashboard/uncommented-visits', { params: { query }, signal }),
      ),
    listAtRiskCustomers: (query) =>
      sendRequest(connection, (signal) =>
        client.GET('/dashboard/at-risk-customers', { params: { query }, signal }),
      ),
  };
}
