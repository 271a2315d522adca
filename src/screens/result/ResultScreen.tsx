import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import { MissingAnalysis } from '../../components/MissingAnalysis'
import { OfflineBanner } from '../../components/OfflineBanner'
import { Banner, Button, ConfirmDialog, IconButton, TopBar, Type } from '../../components/ui'
import { useAnalysis } from '../../hooks/useAnalysis'
import { useContentPadding } from '../../hooks/useContentPadding'
import type { StackProps } from '../../navigation/routes'
import type { Analysis } from '../../storage/records'
import { useHistoryStore } from '../../stores/historyStore'
import { deleteRuns } from '../../stores/lifecycle'
import { PaletteContext, PALETTES, RADIUS, SPACE, usePalette } from '../../theme'
import { Actions } from './Actions'
import { Hero } from './Hero'
import { noScoreKey, noticeTone } from './resultModel'
import { SectionList } from './SectionList'
import { StatusCounts } from './StatusCounts'

/** Apart from the screen, so that losing the focus doesn't redraw the report. */
function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null
}

function Findings({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation()
  const unsaved = useHistoryStore((state) => analysis.id in state.unsaved)
  return (
    <View style={[useContentPadding(), styles.sheet, { backgroundColor: usePalette().sheet }]}>
      {analysis.notices.map((notice) => (
        <Banner key={notice} tone={noticeTone(notice)} text={t(`notices.${notice}`)} />
      ))}
      {unsaved && <Banner tone="red" text={t('result.notSaved')} />}
      <OfflineBanner />
      {analysis.score !== null ? (
        <StatusCounts checks={analysis.checks} />
      ) : (
        <View style={styles.reason}>
          <Type center>{t(noScoreKey(analysis))}</Type>
          {analysis.errorCode === 'serverError' && (
            <Type variant="label" color="secondary" center>
              {t('result.httpStatus', { status: analysis.httpStatus })}
            </Type>
          )}
        </View>
      )}
      <Actions analysis={analysis} />
      <SectionList analysis={analysis} />
    </View>
  )
}

export function ResultScreen({ route, navigation }: StackProps<'Result'>): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const { analysisId } = route.params
  const analysis = useAnalysis(analysisId)
  const [deleting, setDeleting] = useState(false)
  const remove = { label: t('common.delete'), icon: 'trash-outline', onPress: () => setDeleting(true) } as const

  return (
    <View style={[styles.screen, { backgroundColor: palette.hero }]}>
      {analysis === null ? (
        <MissingAnalysis title={t('result.title')} loading={false}>
          <Button kind="danger" {...remove} />
        </MissingAnalysis>
      ) : (
        <PaletteContext value={PALETTES.hero}>
          <LightStatusBar />
          <TopBar title={t('result.title')}>
            <IconButton {...remove} />
          </TopBar>
        </PaletteContext>
      )}
      {analysis && (
        <ScrollView key={analysisId} contentContainerStyle={styles.content}>
          <Hero analysis={analysis} />
          <Findings analysis={analysis} />
          <View style={[styles.overscroll, { backgroundColor: palette.sheet }]} />
        </ScrollView>
      )}
      {deleting && (
        <ConfirmDialog
          title={t('result.deleteTitle')}
          text={t('result.deleteText')}
          onConfirm={() => deleteRuns([analysisId])}
          onDone={() => navigation.goBack()}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    gap: SPACE.lg,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACE.screen,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  reason: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  // iOS lets the list be pulled past its end, which would bare the navy behind it.
  overscroll: { position: 'absolute', top: '100%', left: 0, right: 0, height: Platform.OS === 'ios' ? 600 : 0 },
})
