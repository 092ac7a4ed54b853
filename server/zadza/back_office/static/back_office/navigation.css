/* The header, the sidebar and the menus. styles.css defines the colours. */

.page-heading {
  display: flex;
  flex-grow: 1;
  align-items: center;
  gap: 4px;
  min-width: 0;
  margin: 0 12px 0 -12px;
  font-size: 16px;
  font-weight: 700;
  white-space: nowrap;
}

.page-heading h1 {
  overflow: hidden;
  color: var(--text);
  text-overflow: ellipsis;
}

.page-heading a,
.icon-button {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  color: var(--text-secondary);
  cursor: pointer;
}

.page-heading :is(a, button):hover {
  color: var(--accent);
}

.list-title {
  margin-right: 8px;
  padding-right: 12px;
  border-right: 1px solid var(--line);
}

@media (width < 640px) {
  .list-title {
    position: absolute;
    clip-path: inset(50%);
  }
}

#nav-sidebar-apps a {
  height: auto;
  min-height: 34px;
}

#nav-sidebar-apps .material-symbols-outlined {
  flex-shrink: 0;
  width: auto;
}

#nav-sidebar-apps a.active {
  background: var(--accent-surface);
}

.menu {
  position: relative;
}

.menu summary {
  list-style: none;
  cursor: pointer;
}

.menu-items {
  position: absolute;
  z-index: 50;
  min-width: 220px;
  max-height: 60vh;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(0 0 0 / 16%);
}

.menu-items :is(a, button) {
  display: block;
  width: 100%;
  padding: 10px 12px;
  border-radius: 10px;
  color: var(--text);
  text-align: left;
  cursor: pointer;
}

.menu-items :is(a, button):hover {
  background: var(--page);
}

.menu-items :is(a, button)[aria-current="true"] {
  background: var(--accent-surface);
  color: var(--accent);
  font-weight: 700;
}

.menu-items hr {
  margin-block: 6px;
  border-color: var(--line);
}

.account-menu summary {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 24px;
  border-top: 1px solid var(--line);
  color: var(--text);
  font-weight: 700;
}

.account-menu .menu-items {
  inset: auto 12px 100%;
}

@media (width < 1280px) {
  #nav-sidebar {
    box-shadow: 0 0 0 100vmax rgb(0 0 0 / 40%);
  }
}

/* The header grows with its text, and operations that do not fit take a second row. */
#nav-sidebar-inner > :first-child > div,
div:has(> #header-inner) {
  height: auto;
  min-height: 64px;
  padding-block: 8px;
}

#nav-sidebar-inner > :first-child {
  height: auto;
}

@media (width >= 1024px) {
  #header-inner > div {
    flex-wrap: wrap;
    row-gap: 8px;
  }

  #header-inner ul {
    flex-wrap: wrap;
  }

  .page-heading h1 {
    white-space: normal;
  }
}

/* A record's operations are a menu at this width. */
@media (width < 1024px) {
  #header-inner ul {
    border-radius: 12px;
    box-shadow: 0 8px 24px rgb(0 0 0 / 24%);
  }
}
