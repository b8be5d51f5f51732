import { inLanguage } from '@city-guide/core/text';
import LocalParking from '@mui/icons-material/LocalParking';
import UploadFile from '@mui/icons-material/UploadFileOutlined';
import { GlobalStyles, Typography } from '@mui/material';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  AppBar,
  Layout,
  LocalesMenuButton,
  Menu,
  TitlePortal,
  ToggleThemeButton,
  useResourceDefinitions,
  useTranslate,
} from 'react-admin';
import { useLocation } from 'react-router-dom';
import { useCity, useLanguage } from '../hooks/useCity';
import { RenewalDialog } from './RenewalDialog';

/** A field that takes the focus must not stay under the top bar or the footer. */
const CLEAR_OF_BARS = { html: { scrollPaddingBlock: '80px 120px' } };

function OfficeBar(): ReactElement {
  const [city, language, translate] = [useCity(), useLanguage(), useTranslate()];
  const name = city ? inLanguage(language, city.name.ja, city.name.en) : '';
  // Changing the language starts the page afresh, so it is offered only where nothing is being typed.
  const isList = useLocation().pathname.slice(1) in useResourceDefinitions();
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = `${name} ${translate('app.title')}`;
  }, [language, name, translate]);
  return (
    // There is no refresh button, since loading a record again would replace what has been typed.
    <AppBar
      toolbar={
        <>
          {isList && <LocalesMenuButton />}
          <ToggleThemeButton />
        </>
      }
    >
      <TitlePortal />
      <Typography noWrap sx={{ mx: 2, display: { xs: 'none', md: 'block' } }}>
        {name}
      </Typography>
    </AppBar>
  );
}

function OfficeMenu(): ReactElement {
  return (
    <Menu>
      <Menu.ResourceItems />
      <Menu.Item to="/parking" primaryText="parking.title" leftIcon={<LocalParking />} />
      <Menu.Item to="/import" primaryText="import.title" leftIcon={<UploadFile />} />
    </Menu>
  );
}

export function OfficeLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Layout appBar={OfficeBar} menu={OfficeMenu}>
      {children}
      <RenewalDialog />
      <GlobalStyles styles={CLEAR_OF_BARS} />
    </Layout>
  );
}
