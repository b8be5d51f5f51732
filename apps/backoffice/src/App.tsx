import Campaign from '@mui/icons-material/CampaignOutlined';
import DirectionsBus from '@mui/icons-material/DirectionsBusOutlined';
import Event from '@mui/icons-material/EventOutlined';
import Place from '@mui/icons-material/PlaceOutlined';
import Water from '@mui/icons-material/WaterOutlined';
import type { ReactElement } from 'react';
import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { OfficeLayout } from './components/OfficeLayout';
import { i18nProvider } from './languages';
import { guidePages } from './pages/guides';
import { ImportPage } from './pages/import/ImportPage';
import { noticePages } from './pages/notices';
import { ParkingPage } from './pages/ParkingPage';
import { SetupPage, SignInPage } from './pages/signIn';
import { eventPages, spotPages } from './pages/spots';
import { trialPages } from './pages/trials';
import { darkTheme, lightTheme } from './theme';

export function App(): ReactElement {
  return (
    <Admin
      dataProvider={dataProvider}
      authProvider={authProvider}
      i18nProvider={i18nProvider}
      theme={lightTheme}
      darkTheme={darkTheme}
      layout={OfficeLayout}
      loginPage={SignInPage}
      requireAuth
      disableTelemetry
    >
      <Resource name="spots" icon={Place} recordRepresentation="name" {...spotPages} />
      <Resource name="events" icon={Event} recordRepresentation="name" {...eventPages} />
      <Resource name="notices" icon={Campaign} recordRepresentation="title" {...noticePages} />
      <Resource name="transportGuides" icon={DirectionsBus} recordRepresentation="title" {...guidePages} />
      <Resource name="trialPrograms" icon={Water} recordRepresentation="title" {...trialPages} />
      <CustomRoutes>
        <Route path="/parking" element={<ParkingPage />} />
        <Route path="/import" element={<ImportPage />} />
      </CustomRoutes>
      <CustomRoutes noLayout>
        <Route path="/setup" element={<SetupPage />} />
      </CustomRoutes>
    </Admin>
  );
}
