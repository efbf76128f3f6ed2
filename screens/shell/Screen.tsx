import React, {type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Column, Fill, IconButton, Title} from '../../controls';
import {TOUCH_DP} from '../../theme';
import {ListeningBar} from './ListeningBar';
import {MenuButton} from './Menu';
import {closeScreen} from './routes';
import {StorageBanner} from './StorageBanner';

// Android draws edge to edge, so there too the keyboard covers the page unless it makes room.
const Page = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({theme}) => theme.page};
`;

const Panel = styled.View`
  background-color: ${({theme}) => theme.panel};
`;

const TitleRow = styled.View`
  flex-direction: row;
  align-items: center;
  padding: 4px;
`;

// The two ends are equally wide, which keeps the title centred.
const End = styled.View<{$grow: boolean; $align: 'flex-start' | 'flex-end'}>`
  flex: ${({$grow}) => ($grow ? 1 : 0)} 0 ${TOUCH_DP}px;
  align-items: ${({$align}) => $align};
`;

const Middle = styled.View<{$grow: boolean}>`
  flex: ${({$grow}) => ($grow ? 1 : 0)} 1 auto;
`;

const Tools = styled(Column)`
  padding-bottom: 10px;
`;

interface ScreenProps {
  /** Text, or a control that stands in the title's place. */
  title: ReactNode;
  /** Search, pickers or a subtitle, in the panel under the title. */
  tools?: ReactNode;
  /** A small link at the end of the title's row. */
  corner?: ReactNode;
  /** A back arrow in place of the menu. */
  back?: boolean;
  /** Live shows the session itself. Every other screen says that it goes on. */
  showsSession?: boolean;
}

/** The frame of every screen: the header panel, banners, and the page under them. */
export function Screen({
  title,
  tools,
  corner,
  back,
  showsSession,
  children,
}: PropsWithChildren<ScreenProps>) {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();
  const sides = {paddingLeft: left, paddingRight: right};
  return (
    <Page role="main" behavior="padding">
      <Panel style={[sides, {paddingTop: top}]}>
        <TitleRow>
          <End $grow={Boolean(corner)} $align="flex-start">
            {back ? (
              <IconButton label={t('common.back')} icon="arrow-left" onPress={closeScreen} />
            ) : (
              <MenuButton />
            )}
          </End>
          <Middle $grow={!corner}>
            {typeof title === 'string' ? (
              <Title role="heading" $centred>
                {title}
              </Title>
            ) : (
              title
            )}
          </Middle>
          <End $grow={Boolean(corner)} $align="flex-end">
            {corner}
          </End>
        </TitleRow>
        {tools && <Tools>{tools}</Tools>}
      </Panel>
      <Fill style={sides}>
        {!showsSession && <ListeningBar />}
        <StorageBanner />
        {children}
      </Fill>
    </Page>
  );
}
