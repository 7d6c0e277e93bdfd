function findTemplate(path) {
  return document.querySelector(`template[data-path="${path}"]`);
}

function renderRoute() {
  const template = findTemplate(location.pathname) ?? findTemplate('/');
  document.querySelector('main').replaceChildren(template.content.cloneNode(true));
  document.title = document.querySelector('h1').textContent;
}

document.addEventListener('click', (event) => {
  const link = event.target.closest('a');
  if (!link || !findTemplate(link.pathname)) return;
  event.preventDefault();
  history.pushState(null, '', link.href);
  renderRoute();
});
window.addEventListener('popstate', renderRoute);
renderRoute();
