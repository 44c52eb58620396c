/** Runs in the page. Lists every way in which Quick Log, as rendered, fails gloves or sun. */
function findFaults() {
  const root = document.querySelector('[data-testid="quick-log"]')
  const faults = []
  const nameOf = element => element.getAttribute('aria-label') ?? element.textContent
  const inside = (box, outer) =>
    box.left >= outer.left - 0.5 &&
    box.right <= outer.right + 0.5 &&
    box.top >= outer.top - 0.5 &&
    box.bottom <= outer.bottom + 0.5
  const apart = (a, b) =>
    Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom)
  const screen = { left: 0, top: 0, right: innerWidth, bottom: innerHeight }

  // Only a screen too narrow for five full targets abreast may have narrower ones.
  const narrowest = innerWidth < 360 ? 55.99 : 63.99
  const targets = [...root.querySelectorAll('button, textarea, [role=radio], [role=checkbox]')]
  if (targets.length < 2) faults.push('no targets found')
  for (const [index, target] of targets.entries()) {
    const box = target.getBoundingClientRect()
    if (box.width < narrowest || box.height < 63.99) faults.push(`small: ${nameOf(target)}`)
    if (!inside(box, screen)) faults.push(`off screen: ${nameOf(target)}`)
    for (const other of targets.slice(index + 1)) {
      if (apart(box, other.getBoundingClientRect()) < 5.9) faults.push(`no gap: ${nameOf(target)}`)
    }
  }

  const luminance = color => {
    const [r, g, b] = color.match(/[\d.]+/g).map(part => {
      const share = part / 255
      return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
    })
    return 0.2126 * r + 0.7152 * g + 0.0722 * b
  }
  const groundOf = element => {
    const color = getComputedStyle(element).backgroundColor
    return color === 'rgba(0, 0, 0, 0)' ? groundOf(element.parentElement) : color
  }
  // The tick and last time's mark float in a button's corners. Their ink stops short of their box.
  const MARK_MARGIN = 3
  const marksOn = label =>
    [...label.parentElement.querySelectorAll(':scope > [aria-hidden]')]
      .filter(icon => getComputedStyle(icon).position === 'absolute')
      .map(icon => icon.getBoundingClientRect())
  for (const element of root.querySelectorAll('*')) {
    const hasText = [...element.childNodes].some(node => node.nodeType === 3 && node.data.trim())
    if (!hasText || element.tagName === 'TEXTAREA') continue
    const [dark, light] = [getComputedStyle(element).color, groundOf(element)]
      .map(luminance)
      .sort((a, b) => a - b)
    if ((light + 0.05) / (dark + 0.05) < 7) faults.push(`contrast: ${element.textContent}`)
    // A note may be cut short, and an icon's glyph may overhang its line.
    if (element.closest('[aria-hidden], [data-testid=brief], [data-testid=excerpt]')) continue
    const box = element.getBoundingClientRect()
    const text = element.firstChild
    for (const { 0: word, index } of text.data?.matchAll(/[\p{L}\d]+/gu) ?? []) {
      const range = new Range()
      range.setStart(text, index)
      range.setEnd(text, index + word.length)
      if (range.getClientRects().length > 1) faults.push(`word broken: ${word}`)
      if (marksOn(element).some(mark => apart(range.getBoundingClientRect(), mark) < -MARK_MARGIN))
        faults.push(`under a mark: ${word}`)
    }
    const own = element.closest(
      'button, [role=radio], [role=checkbox], [role=status], [data-testid=brief-card]',
    )
    const cut =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4
    if (cut || !inside(box, own?.getBoundingClientRect() ?? screen))
      faults.push(`clipped: ${element.textContent}`)
    if (!own && targets.some(target => apart(box, target.getBoundingClientRect()) < -0.5)) {
      faults.push(`covers a control: ${element.textContent}`)
    }
  }

  const card = root.querySelector('[data-testid=brief-card]')
  if (card) {
    const brief = card.querySelector('[data-testid=brief]')
    const box = brief.getBoundingClientRect()
    const warnings = brief.firstElementChild
    const name = card.querySelector('h1').getBoundingClientRect()
    if (apart(box, name) < -0.5 || !inside(box, card.getBoundingClientRect()))
      faults.push('brief overprinted')
    if (warnings.getBoundingClientRect().bottom > box.bottom + 1)
      faults.push(`cut off: ${warnings.textContent}`)
  }

  for (const element of [root, document.documentElement]) {
    if (
      element.scrollHeight > element.clientHeight + 1 ||
      element.scrollWidth > element.clientWidth + 1
    ) {
      faults.push('scrolls')
    }
  }
  return faults
}

export const gloveFaults = page => page.evaluate(findFaults)
